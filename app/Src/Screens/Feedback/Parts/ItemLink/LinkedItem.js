import { Fact } from '../../../../Components';
import { useItem } from '../../../../Hooks/content/useItem';

export default function LinkedItem({ refType, refId }) {
  const title = useItem(refType, refId)?.title ?? 'an item that is no longer available';
  return <Fact icon="link-outline">{`About: ${title}`}</Fact>;
}

import { useState } from 'react';
import Button from '../Button/Button';

const AT_A_TIME = 20;

/** For a long list inside something else that scrolls. `children(shown)` draws the rows. */
export default function FirstFew({ of: items, children }) {
  const [count, setCount] = useState(AT_A_TIME);
  const showMore = () => setCount(count + AT_A_TIME);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && <Button compact kind="plain" title="Show more" onPress={showMore} />}
    </>
  );
}

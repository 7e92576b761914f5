import { useNavigation } from '@react-navigation/native';
import { Message, Page } from '../../../Components';

export default function Unavailable({ children }) {
  const { goBack } = useNavigation();
  return (
    <Page onBack={goBack}>
      {children}
      <Message
        icon="eye-off-outline"
        tone="neutral"
        title="This item is no longer available"
        message="Your lodge has withdrawn it, or changed who may see it."
        action={{ title: 'Go back', onPress: goBack }}
      />
    </Page>
  );
}

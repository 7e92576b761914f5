import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { announce, Crest, IconDisc, Page, Text } from '../../../../Components';
import { useLargeText } from '../../../../Theme';
import useStyles from './StepPageStyles';

// The steps share one route, so Android's Back button has to be told where to go.
function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => presses.remove();
    }, [onBack]),
  );
}

/** One step on the way in, headed by the lodge's crest and name, or else by `icon`. */
export default function StepPage({ lodge, icon, title, lead, children, ...page }) {
  const styles = useStyles();
  const largeText = useLargeText();

  useHardwareBack(page.onBack);
  useEffect(() => {
    announce(title);
  }, [title]);

  return (
    <Page key={title} {...page}>
      <View style={[styles.head, !page.onBack && styles.headAtTop]}>
        {lodge && <Crest name={lodge.name} uri={lodge.crestUrl} size={largeText ? 56 : 100} />}
        {icon && !largeText && <IconDisc icon={icon} size={page.centred ? 120 : 64} />}
        <View>
          <Text variant={lodge ? 'display' : 'title'} align="center" heading>
            {title}
          </Text>
          {lodge && (
            <Text bold tone="primary" align="center">
              {lodge.name}
            </Text>
          )}
        </View>
        {lead && (
          <Text tone="secondary" align="center">
            {lead}
          </Text>
        )}
      </View>
      {children}
    </Page>
  );
}

import { View } from 'react-native';
import { BrandBlock, Mark } from '../../Components';
import { useOutOfSight } from '../../Hooks/entry/useOutOfSight';
import { LookProvider } from '../../Theme';
import useStyles from './PrivacyCoverStyles';

/** What the app shows on its way back, until it knows whether it must lock. */
export default function PrivacyCover() {
  const styles = useStyles();
  if (!useOutOfSight()) return null;

  return (
    <View accessible role="img" aria-label="Cabletow is hidden" style={styles.cover}>
      <LookProvider>
        <BrandBlock style={styles.ground}>
          <Mark />
        </BrandBlock>
      </LookProvider>
    </View>
  );
}

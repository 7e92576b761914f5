import { View } from 'react-native';
import { degreeName } from '#protocol/degrees';
import { BrandBlock, IconDisc, Text } from '../../../Components';
import { initialsOf } from '../../../Helpers/initials';
import { useMember } from '../../../Hooks/more/useMember';
import { useLargeText } from '../../../Theme';
import useStyles from './MoreStyles';

export default function ProfileCard() {
  const styles = useStyles();
  const stacked = useLargeText();
  const member = useMember();
  if (!member) return null;
  return (
    <BrandBlock style={[styles.profile, !stacked && styles.inLine]}>
      <IconDisc solid tone="accent" size={60} text={initialsOf(member.displayName)} />
      <View accessible style={!stacked && styles.beside}>
        <Text variant="subtitle" tone="onPrimary">
          {member.displayName}
        </Text>
        <Text tone="onPrimary">{degreeName(member.degree)}</Text>
      </View>
    </BrandBlock>
  );
}

import { View } from 'react-native';
import { BrandBlock, IconDisc, Text } from '../../../Components';
import { initialsOf } from '../../../Helpers/initials';
import useMember from '../../../Hooks/more/useMember';
import { useLargeText } from '../../../Theme';
import useStyles from './MoreStyles';

const CRAFT_DEGREES = { 1: 'Entered Apprentice', 2: 'Fellow Craft', 3: 'Master Mason' };
const degreeName = (degree) => CRAFT_DEGREES[degree] ?? `Degree ${degree}`;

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

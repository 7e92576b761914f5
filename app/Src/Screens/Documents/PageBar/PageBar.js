import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Sheet, Text, Touchable, announce } from '../../../Components';
import { landmarksOf } from '../../../Helpers/book/landmarks';
import useStyles from './PageBarStyles';

// The bar never scrolls away, so it leaves the room for large text to the page.
const GROWTH = 1.3;

function ContentsRow({ entry: { title, level, page }, onChoose }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onChoose(page)} style={[styles.entry, level > 2 && styles.subEntry]}>
      <Text bold={level <= 2} style={styles.entryTitle}>
        {title || `Page ${page}`}
      </Text>
      {title ? <Text tone="secondary">{page}</Text> : null}
    </Touchable>
  );
}

export default function PageBar({ page, pageCount, contents, onTurn }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [listing, setListing] = useState(false);
  const entries = contents.length > 1 ? contents : landmarksOf(pageCount);
  const placeAt = (number) => `Page ${number} of ${pageCount}`;

  function turnTo(number) {
    setListing(false);
    onTurn(number);
    announce(placeAt(number));
  }

  const turner = (icon, label, number) => (
    <IconButton
      filled
      repeats
      icon={icon}
      label={label}
      disabled={number < 1 || number > pageCount}
      onPress={() => turnTo(number)}
    />
  );
  const place = (
    <Text variant="caption" tone="secondary" maxFontSizeMultiplier={GROWTH}>
      {placeAt(page)}
    </Text>
  );

  return (
    <View style={[styles.foot, { paddingBottom: bottom }]}>
      <View style={styles.bar}>
        {turner('chevron-back', 'Previous page', page - 1)}
        {pageCount > 1 ? (
          <Touchable onPress={() => setListing(true)} style={styles.middle}>
            <Text bold tone="primary" maxFontSizeMultiplier={GROWTH}>
              Contents
            </Text>
            {place}
          </Touchable>
        ) : (
          <View style={styles.middle}>{place}</View>
        )}
        {turner('chevron-forward', 'Next page', page + 1)}
      </View>
      <Sheet
        visible={listing}
        title="Contents"
        data={entries}
        renderItem={({ item }) => <ContentsRow entry={item} onChoose={turnTo} />}
        onClose={() => setListing(false)}
      />
    </View>
  );
}

import { View } from 'react-native';
import { Banner, Button, Card, Cluster, Pill, ProgressBar, Row } from '../../../Components';
import { useDownload } from '../../../Hooks/content/useDownload';
import useStyles from './DocumentRowStyles';

const PILLS = {
  absent: { text: 'Not downloaded', icon: 'cloud-download-outline', tone: 'neutral' },
  downloading: { icon: 'arrow-down', tone: 'primary' },
  ready: { text: 'Ready', icon: 'checkmark-circle', tone: 'success' },
  outdated: { text: 'Update available', icon: 'refresh', tone: 'warning' },
};

function buttonFor({ state, failure, start, stop }) {
  if (state === 'ready') return null;
  if (state === 'downloading') return { title: 'Stop', kind: 'plain', onPress: stop };
  const title = state === 'outdated' ? 'Update' : 'Download';
  return { title: failure ? 'Try again' : title, kind: 'outline', onPress: start };
}

/** A book is downloaded in its row and then opened. A file opens at a tap, and downloads there. */
export default function DocumentRow({ itemType, item, icon, subtitle, onOpen }) {
  const styles = useStyles();
  const download = useDownload(itemType, item);
  const { state, copy, percent, failure } = download;
  const isBook = itemType === 'book';
  const pill = { text: `Downloading ${percent}%`, ...PILLS[state] };
  const button = isBook && buttonFor(download);

  return (
    <Card padded={false}>
      <Row
        icon={icon}
        title={item.title}
        subtitle={subtitle}
        chevron={!isBook || Boolean(copy)}
        onPress={isBook && !copy ? download.start : onOpen}
      >
        <Cluster>
          <Pill {...pill} />
        </Cluster>
      </Row>
      {button && (
        <View style={styles.controls}>
          {state === 'downloading' && (
            <ProgressBar value={percent / 100} label={`Downloading ${item.title}`} />
          )}
          {failure ? <Banner tone="error" message={failure} /> : null}
          <Button compact {...button} label={`${button.title}: ${item.title}`} />
        </View>
      )}
    </Card>
  );
}

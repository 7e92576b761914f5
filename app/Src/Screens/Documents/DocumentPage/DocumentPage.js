import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Message, Page, Spinner } from '../../../Components';
import { useDownload } from '../../../Hooks/content/useDownload';
import { useItem } from '../../../Hooks/content/useItem';
import { useOpenCopy } from '../../../Hooks/content/useOpenCopy';
import DownloadWait from '../DownloadWait/DownloadWait';
import MarkdownPages from '../MarkdownPages/MarkdownPages';
import PdfPages from '../PdfPages/PdfPages';
import Unavailable from '../Unavailable/Unavailable';
import UpdateNote from './UpdateNote';

const UNREADABLE_PDF = 'It is damaged, or has a password. Ask your Secretary to publish it again.';

function OpenCopy({ header, copy, note }) {
  const { opened, failure } = useOpenCopy(copy);
  const [unreadable, setUnreadable] = useState(false);
  const fault = unreadable ? UNREADABLE_PDF : failure?.message;

  if (fault || !opened) {
    return (
      <Page {...header}>
        {fault ? (
          <Message
            icon="alert-circle-outline"
            tone="error"
            title="This will not open"
            message={fault}
            action={{ title: 'Go back', onPress: header.onBack }}
          />
        ) : (
          <Spinner fill caption="Opening…" />
        )}
      </Page>
    );
  }
  const shared = { header, note, itemId: copy.id };
  if (opened.pages) return <MarkdownPages {...shared} book={opened} />;
  return <PdfPages {...shared} uri={opened.uri} onFailure={() => setUnreadable(true)} />;
}

function Document({ itemType, item }) {
  const download = useDownload(itemType, item);
  const { state, copy, start } = download;
  const header = { title: item.title, onBack: useNavigation().goBack };

  // He chooses when to update a book, but an old summons or set of minutes would mislead him.
  const needed = !copy || (itemType === 'file' && state !== 'ready');
  useEffect(() => {
    if (needed) start();
  }, [needed, start, item.objectKey]);

  if (!copy) {
    return (
      <Page {...header}>
        <DownloadWait download={download} />
      </Page>
    );
  }
  const note = state !== 'ready' && <UpdateNote download={download} />;
  return <OpenCopy key={copy.objectKey} header={header} copy={copy} note={note} />;
}

/** Shows a book or a file, downloading it first if need be. */
export default function DocumentPage({ itemType, itemId }) {
  const item = useItem(itemType, itemId);
  return item ? <Document key={itemId} itemType={itemType} item={item} /> : <Unavailable />;
}

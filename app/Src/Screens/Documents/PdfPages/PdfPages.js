import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Page } from '../../../Components';
import PdfView from '../../../Device/PdfView';
import { useLastPage } from '../../../Hooks/content/useLastPage';
import PageBar from '../PageBar/PageBar';
import useStyles from './PdfPagesStyles';

export default function PdfPages({ header, note, itemId, uri, onFailure }) {
  const styles = useStyles();
  const view = useRef(null);
  const [outline, setOutline] = useState(null);
  const [page, keepPage] = useLastPage(itemId, outline?.pageCount);
  return (
    <Page {...header} scroll={false}>
      {note && <View style={styles.note}>{note}</View>}
      <PdfView
        ref={view}
        uri={uri}
        page={page}
        onOpen={setOutline}
        onPage={keepPage}
        onFailure={onFailure}
        style={styles.view}
      />
      {outline?.pageCount > 1 && (
        <PageBar {...outline} page={page} onTurn={(number) => view.current.turnTo(number)} />
      )}
    </Page>
  );
}

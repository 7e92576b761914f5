import { useImperativeHandle, useRef, useState } from 'react';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

const toContents = (outline, level = 1) =>
  (Array.isArray(outline) ? outline : []).flatMap(({ title, pageIdx, children }) => [
    { title, level, page: Number(pageIdx) + 1 },
    ...toContents(children, level + 1),
  ]);

// A bookmark that leads to no page gets -1 on Android and a vast number on iOS.
const contentsOf = (outline, pageCount) =>
  toContents(outline).filter(({ page }) => page >= 1 && page <= pageCount);

/** Opens at `page`. After that, `ref.current.turnTo(page)` moves it and `onPage` follows it. */
export default function PdfView({ ref, uri, page, onOpen, onPage, onFailure, style }) {
  const pdf = useRef(null);
  const [view, setView] = useState({ key: 0, firstPage: page });

  useImperativeHandle(ref, () => ({ turnTo: (number) => pdf.current.setPage(number) }), []);

  // On iOS selected text offers Copy and Share, and `enableTextSelection={false}` only silences
  // this event. A new view has no selection and no menu.
  function dropSelection({ nativeEvent }) {
    if (nativeEvent.type === 'selectionChanged') setView({ key: view.key + 1, firstPage: page });
  }

  return (
    <Pdf
      key={view.key}
      ref={pdf}
      source={{ uri }}
      page={view.firstPage}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      trustAllCerts={false}
      onLoadComplete={(pageCount, path, size, outline) =>
        onOpen({ pageCount, contents: contentsOf(outline, pageCount) })
      }
      onPageChanged={(number) => onPage(number)}
      onTextSelectionChange={dropSelection}
      onError={onFailure}
      style={style}
    />
  );
}

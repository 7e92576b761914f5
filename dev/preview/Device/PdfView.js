import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';
import { getDocument } from 'unpdf/pdfjs';

async function pictureOf(pdf, number) {
  const page = await pdf.getPage(Math.min(number, pdf.numPages));
  const viewport = page.getViewport({ scale: 2 });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  await page.render({ canvas, viewport }).promise;
  return { number, source: canvas.toDataURL() };
}

export default function PdfView({ ref, uri, page, onOpen, onPage, onFailure, style }) {
  const [pdf, setPdf] = useState(null);
  const [picture, setPicture] = useState(null);

  useImperativeHandle(ref, () => ({ turnTo: onPage }), [onPage]);

  const failed = useEffectEvent(onFailure);
  const opened = useEffectEvent((loaded) => {
    setPdf(loaded);
    onOpen({ pageCount: loaded.numPages, contents: [] });
  });

  useEffect(() => {
    getDocument({ url: uri, useSystemFonts: true }).promise.then(
      (loaded) => opened(loaded),
      (error) => failed(error),
    );
  }, [uri]);

  useEffect(() => {
    if (pdf) pictureOf(pdf, page).then(setPicture);
  }, [pdf, page]);

  return (
    <ScrollView style={style} tabIndex={0}>
      {picture && <img src={picture.source} alt={`Page ${picture.number}`} width="100%" />}
    </ScrollView>
  );
}

import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import PdfView from './PdfView';

test('the contents leave out bookmarks that lead to no page, as either platform gives them', () => {
  const onOpen = jest.fn();
  render(<PdfView uri="file:///book.pdf" page={1} onOpen={onOpen} onFailure={() => {}} />);

  screen.UNSAFE_getByType(Pdf).props.onLoadComplete(3, '/book.pdf', {}, [
    { title: 'Part one', pageIdx: -1, children: [{ title: 'Opening', pageIdx: 0, children: [] }] },
    { title: 'Our web site', pageIdx: '9223372036854775807', children: [] },
    { title: 'Closing', pageIdx: '2', children: [] },
  ]);

  expect(onOpen).toHaveBeenCalledWith({
    pageCount: 3,
    contents: [
      { title: 'Opening', level: 2, page: 1 },
      { title: 'Closing', level: 1, page: 3 },
    ],
  });
});

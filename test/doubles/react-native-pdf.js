import { File } from 'expo-file-system';
import { PDFDocument } from 'pdf-lib';
import { Component } from 'react';
import { Text, View } from 'react-native';

/** Reads the file that it is given, as the native view does, and shows the PDF's own title. */
export default class Pdf extends Component {
  state = { title: null, page: null, pageCount: 0 };

  async componentDidMount() {
    const { source, page, onLoadComplete, onError } = this.props;
    let pdf;
    try {
      pdf = await PDFDocument.load(Uint8Array.from(await new File(source.uri).bytes()));
      pdf.getPageCount();
    } catch {
      return onError(new Error(`Load pdf failed. path=${source.uri}`));
    }
    const pageCount = pdf.getPageCount();
    onLoadComplete(pageCount, source.uri, pdf.getPage(0).getSize(), '');
    this.setState({ title: pdf.getTitle(), pageCount }, () => this.setPage(page));
  }

  setPage(number) {
    const page = Math.min(number, this.state.pageCount);
    this.setState({ page });
    this.props.onPageChanged(page, this.state.pageCount);
  }

  render() {
    const { title, page } = this.state;
    return (
      <View onTextSelectionChange={this.props.onTextSelectionChange}>
        {page && <Text>{`PDF “${title}” at page ${page}`}</Text>}
      </View>
    );
  }
}

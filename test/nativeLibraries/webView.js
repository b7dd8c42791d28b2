import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {Component} from 'react';

/** Runs the PDF worker in this process, and reads only what iOS would grant the page. */
export class WebView extends Component {
  componentDidMount() {
    // Each page has its own modules, and so its own PDFium.
    jest.isolateModules(() => {
      const {startNodeRuntime} = require('../pdfWorker/connectNodeWorker');
      this.postMessage = startNodeRuntime({
        sendFrame: data => this.props.onMessage({nativeEvent: {data}}),
        readUrl: url => this.readUrl(url),
      });
    });
  }

  async readUrl(url) {
    if (!url.startsWith(this.props.allowingReadAccessToURL)) {
      throw new Error(`url ${url} is outside allowingReadAccessToURL`);
    }
    return new Uint8Array(await readFile(fileURLToPath(url)));
  }

  render() {
    return null;
  }
}

import {generatePDF} from 'react-native-html-to-pdf';
import {createQueue} from '../services/concurrency';
import type {Pdf} from '../services/device';
import {PdfViewer} from './PdfViewer';
import {toUri} from './support/fileUri';
import {withDeadline} from './support/promises';

// A4 in points, rounded down, as 842 can add blank pages. iOS would pad the paper and tint it beige.
const PAPER = {width: 595, height: 841, padding: 0, bgColor: '#FFFFFF'};

// Longer than the 30 s after which Android gives up by itself and frees its converter.
const DEADLINE_SECONDS = 40;

// Given two jobs at once, Android refuses the second and iOS forgets the first.
const withConverter = createQueue();

export const pdf: Pdf = {
  async render(html) {
    const {filePath, numberOfPages} = await withConverter(() =>
      withDeadline(generatePDF({html, ...PAPER, shouldPrintBackgrounds: true}), DEADLINE_SECONDS),
    );
    // The count arrives as text, whatever its type says.
    return {uri: toUri(filePath), pageCount: Number(numberOfPages)};
  },
  Viewer: PdfViewer,
};

import { gs1_128 as gs1128, gs1datamatrix } from 'bwip-js/browser';
import { SCANNER_TEST } from '../../../core/index.js';
import Section from '../../components/Section.js';
import { symbolUrl } from '../../symbolUrl.js';

const OPTIONS = { text: SCANNER_TEST, backgroundcolor: 'FFFFFF', padding: 12 };
const WITHIN_PAGE = { maxWidth: '100%' };

export default function ScannerTest() {
  return (
    <Section
      title="Scanner test"
      about="On the phone, open Settings, then Scanner test, and scan either barcode with its hardware scanner. A laser scanner needs this page on paper."
    >
      <div className="row">
        <img
          src={symbolUrl(gs1datamatrix, OPTIONS)}
          alt="Scanner test as a GS1 DataMatrix"
          width="140"
        />
        <img
          src={symbolUrl(gs1128, { ...OPTIONS, height: 15 })}
          alt="Scanner test as a GS1-128"
          width="500"
          style={WITHIN_PAGE}
        />
      </div>
    </Section>
  );
}

import { gs1_128 as gs1128 } from 'bwip-js/browser';
import { memo } from 'react';
import { symbolUrl } from '../../symbolUrl.js';

// The style sheet sets the width, at which these bars are just over 32 mm high.
const symbolOf = sscc => symbolUrl(gs1128, { text: `(00)${sscc}`, height: 23 });

export default memo(function SsccLabel({ companyName, note, sscc }) {
  return (
    <figure className="sscc-label">
      <div>
        <strong>{companyName}</strong>
        <p>{note}</p>
      </div>
      <p>
        SSCC <strong className="code">{sscc}</strong>
      </p>
      <img src={symbolOf(sscc)} alt={`Barcode of SSCC ${sscc}`} />
      <figcaption className="code">(00) {sscc}</figcaption>
    </figure>
  );
});

// Draws the library's sample photo, a made-up firm's invoice that was folded in three: npx tsx scripts/drawSample.ts
import { copyFileSync } from 'node:fs';
import { rendered } from '../test/fixtures/rendered';

const PHOTO = { width: 1500, height: 2000 };

const ITEMS = [
  ['Annual boiler service', '96.00'],
  ['Pressure valve, replaced', '38.50'],
  ['Radiator flush, five rooms', '115.50'],
];

const STYLE = `
  #desk { position: relative; width: ${PHOTO.width}px; height: ${PHOTO.height}px; display: grid; place-content: center;
          perspective: 2800px; overflow: hidden;
          background: repeating-linear-gradient(97deg, #0000 0 46px, #0000001a 70px, #0000 130px),
                      linear-gradient(130deg, #86603f, #4a3321) }
  #sheet { position: relative; box-sizing: border-box; width: 1134px; height: 1604px; padding: 110px 105px;
           font-size: 27px; line-height: 1.5; color: #22232b; background: #f5efe2; box-shadow: 14px 20px 30px #0008;
           transform: rotateX(10deg) rotateY(-4deg) rotateZ(3.5deg) }
  #folds, #lamp { position: absolute; inset: 0 }
  #folds { background: linear-gradient(#0000, #00000012 27%, #00000033 33.2%, #ffffff30 33.5%, #0000 40%,
                       #0000000a 66.5%, #00000042 66.8%, #0000001a 73%, #0000000f) }
  #lamp { background: radial-gradient(ellipse 760px 620px at 88% 96%, #140c0470 45%, #0000),
                      linear-gradient(140deg, #ffd08a14, #0000 45%, #0000001f) }
  h1 { margin: 0; font-size: 48px; font-weight: normal; color: #17508c }
  h2 { margin: 56px 0 0; font-size: 38px; font-weight: normal }
  p { margin: 0 0 36px }
  table { width: 100%; margin: 70px 0 76px; border-collapse: collapse }
  td { padding: 11px 16px; border-bottom: 2px solid #9a9a9f }
  td + td { text-align: right }
  tr:first-child { background: #cfdeee }`;

const PAGE = `
  <style>${STYLE}</style>
  <div id="desk">
    <div id="sheet">
      <h1>Larkfield Heating Ltd</h1>
      <p>12 Example Lane, Sampleton</p>
      <p>Sample Person<br>7 Specimen Road, Sampleton</p>
      <h2>Invoice</h2>
      <p>Invoice number 20418<br>Date: 14 March 2025</p>
      <table>
        <tr><td>Description</td><td>Amount</td></tr>
        ${ITEMS.map(([what, amount]) => `<tr><td>${what}</td><td>${amount}</td></tr>`).join('')}
        <tr><td>VAT 20%</td><td>50.00</td></tr>
        <tr><td>Total due</td><td>£300.00</td></tr>
      </table>
      <p>Please pay within thirty days by bank transfer.<br>Account number 5830271946</p>
      <p>Thank you for choosing us. Your next service is due in March.</p>
      <div id="folds"></div>
    </div>
    <div id="lamp"></div>
  </div>`;

void rendered('sample.jpg', PAGE, async (page) => {
  await page.setViewportSize(PHOTO);
  return page.screenshot({ type: 'jpeg', quality: 68 });
}).then((path) => copyFileSync(path, 'assets/sample.jpg'));

// expo-mlkit-ocr's native module, with patches/ applied. Tesseract reads the picture in the system's place.
// A test can spy on `expo.modules.ExpoMlkitOcr.answer`, or set `wordBoxes` to false to get Vision at its worst.

type Box = { x: number; y: number; width: number; height: number };

const boxOf = ({ x0, y0, x1, y1 }: Record<string, number>): Box => ({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 });

function readPicture(bytes: Uint8Array): Promise<any[]> {
  return new Promise((resolve, reject) => {
    const done = (error: Error | null, output: string) => (error ? reject(error) : resolve(JSON.parse(output)));
    const options = { maxBuffer: 1 << 28 };
    require('node:child_process')
      .execFile(process.execPath, ['test/phone/readPicture.js'], options, done)
      .stdin.end(Buffer.from(bytes));
  });
}

/** ML Kit: blocks of lines, with a confidence for each word and a box for each character. */
const asMlKit = (blocks: any[][]) =>
  blocks.map((lines) => ({
    lines: lines.map((line) => ({
      boundingBox: boxOf(line.bbox),
      elements: line.words.map((word: any) => ({
        text: word.text,
        boundingBox: boxOf(word.bbox),
        confidence: (word.confidence / 100) ** 2,
        symbols: word.symbols.map((symbol: any) => boxOf(symbol.bbox)),
      })),
    })),
  }));

/** Vision: one block, its lines sorted by height alone, with one coarse confidence for each. */
const asVision = (blocks: any[][], wordBoxes: boolean) => [
  {
    lines: blocks
      .flat()
      .sort((a, b) => a.bbox.y1 - b.bbox.y1)
      .map((line) => ({
        boundingBox: boxOf(line.bbox),
        elements: line.words.map((word: any) => ({
          text: word.text,
          boundingBox: boxOf(wordBoxes ? word.bbox : line.bbox),
          confidence: line.confidence > 90 ? 1 : line.confidence > 70 ? 0.5 : 0.3,
        })),
      })),
  },
];

const textRecognition = {
  wordBoxes: true,
  // jest-expo copies a native module, so a spy on this one would go unseen.
  recognizeText: (uri: string, languages: string[]): Promise<object> => textRecognition.answer(uri, languages),
  async answer(uri: string, languages: string[]) {
    if (!Array.isArray(languages)) throw new Error('Received 1 arguments, but 2 was expected');
    const { File } = require('expo-file-system');
    const found = await readPicture(await new File(uri).bytes());
    const blocks = found.map((block) => block.paragraphs.flatMap((paragraph: any) => paragraph.lines));
    const isIos = require('react-native').Platform.OS === 'ios';
    return { blocks: isIos ? asVision(blocks, textRecognition.wordBoxes) : asMlKit(blocks) };
  },
};

(globalThis as any).expo.modules.ExpoMlkitOcr = textRecognition;

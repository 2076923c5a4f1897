import { followed, boxOf } from '@/lib/model/markup';
import { shift, stretch } from '@/lib/model/markup/motion';
import { centreOf } from '@/lib/model/geometry';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { created } from '../markup/drafts';
import { asMarkup, readSignatures, requireRoomFor, type Signature } from '../signatures/signatures';
import { select, type Editor, type SigningPlace } from './editorState';
import { broughtOnto } from './handles';

/** In page points: about the size that a hand gives them on paper. */
const NATURAL = { signature: { width: 160, height: 48 }, initials: { width: 48, height: 28 } };

export async function placeSignature(editor: Editor, signature: Signature, { page, at, within }: SigningPlace) {
  const drawn = created({ ...asMarkup(signature), pageId: page.id });
  const box = boxOf(drawn);
  const natural = NATURAL[signature.kind];
  const room = within ?? { ...natural, width: Math.min(natural.width, wholeOf(page).width * 0.6) };
  const centre = centreOf(box);
  const sized = followed(drawn, stretch(centre, Math.min(room.width / box.width, room.height / box.height)));
  const placed = broughtOnto(followed(sized, shift(at.x - centre.x, at.y - centre.y)), wholeOf(page));
  await editor.session.edit({ put: [placed] });
  editor.state.setState({ showsHint: false, signatureId: signature.id });
  select(editor, placed.id);
}

/** Places the chosen signature, or opens the draw pad if none is saved yet. */
export async function sign(editor: Editor, place: SigningPlace) {
  await editor.session.requireSigning();
  const saved = await readSignatures();
  const signature = chosenSignature(saved, editor.state.getState().signatureId);
  return signature ? placeSignature(editor, signature, place) : editor.state.setState({ awaitingSignature: place });
}

/** Opens the draw pad for one more signature, if it could be both kept and placed. */
export async function drawSignature(editor: Editor, place: SigningPlace) {
  await requireRoomFor('signature');
  await editor.session.requireSigning();
  editor.state.setState({ awaitingSignature: place });
}

export const chosenSignature = (saved: Signature[], id: string | null) =>
  saved.find((each) => each.id === id) ?? saved.find(({ isDefault }) => isDefault) ?? saved.at(0);

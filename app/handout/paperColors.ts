import { colorsFor } from '@/theme/colors';

const { card, text } = colorsFor('light', 'teal');

/** A sheet of paper is white in the dark too, and a camera reads only dark on light. */
export const PAPER_COLORS = { sheet: card, ink: text };

import AppText from '../base/AppText';

// More than two lines can show, so that a long note costs no more to lay out than a short one.
const LENGTH = 240;

/** The start of a note, on two lines at most. */
const Excerpt = ({ text }: { text?: string | null }) =>
  text ? <AppText numberOfLines={2}>{text.slice(0, LENGTH).replace(/\s+/g, ' ')}</AppText> : null;

export default Excerpt;

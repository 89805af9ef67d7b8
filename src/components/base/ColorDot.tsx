import { View } from 'react-native';

/** A group's colour, ringed so that it stands out on any ground. */
const ColorDot = ({ color, size }: { color: string; size: number }) => (
  <View
    className="rounded-full border border-white"
    style={{ backgroundColor: color, width: size, height: size }}
  />
);

export default ColorDot;

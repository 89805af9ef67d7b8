import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'text-2xl font-bold text-ink',
  title: 'text-xl font-bold text-ink',
  strong: 'text-base font-bold text-ink',
  body: 'text-base text-ink',
  detail: 'text-sm text-muted',
  error: 'text-sm font-bold text-accentText',
  onAccent: 'text-base font-bold text-onAccent',
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
}

const AppText = ({ variant = 'body', className = '', ...props }: Props) => (
  <Text
    role={variant === 'display' || variant === 'title' ? 'heading' : undefined}
    className={`${VARIANTS[variant]} ${className}`}
    {...props}
  />
);

export default AppText;

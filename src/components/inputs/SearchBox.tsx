import { t } from '@/translations/i18n';

import IconButton from '../buttons/IconButton';
import TextBox, { type TextBoxProps } from './TextBox';

interface Props extends Partial<TextBoxProps> {
  value: string;
  onChangeText(text: string): void;
}

const SearchBox = ({ label = t('common.search'), ...props }: Props) => (
  <TextBox
    label={label}
    icon="magnify"
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="search"
    accessory={
      props.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearText')}
          onPress={() => props.onChangeText('')}
        />
      )
    }
    {...props}
  />
);

export default SearchBox;

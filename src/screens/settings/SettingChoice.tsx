import type { IconName } from '@/components/base/Icon';
import Section from '@/components/cards/Section';
import SectionRow from '@/components/cards/SectionRow';
import { changeSettings, useSetting } from '@/hooks/useSetting';
import type { Settings } from '@/interfaces/settingsInterfaces';

interface Props<Name extends keyof Settings> {
  name: Name;
  title: string;
  options: { value: Settings[Name]; label: string; icon: IconName }[];
}

/** One setting, as rows with a tick on the chosen one. */
const SettingChoice = <Name extends keyof Settings>({ name, title, options }: Props<Name>) => {
  const chosen = useSetting(name);
  return (
    <Section title={title}>
      {options.map(({ value, ...row }) => (
        <SectionRow
          key={row.label}
          {...row}
          isSelected={value === chosen}
          onPress={() => changeSettings({ [name]: value })}
        />
      ))}
    </Section>
  );
};

export default SettingChoice;

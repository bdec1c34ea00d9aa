import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Language} from '../../api/types';
import {Chip} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {LANGUAGE_NAMES} from '../../i18n';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({value, label}));

/** Changes the interface language before a profile exists to store it. */
export function LanguageButton(): ReactNode {
  const {t, i18n} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = LANGUAGE_NAMES[i18n.language as Language];
  return (
    <>
      <Chip
        icon="translate"
        trailingIcon="chevron-down"
        label={name}
        aria-label={t('onboarding.language', {name})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language.title')}
          options={OPTIONS}
          selectedValue={i18n.language}
          onSelect={language => i18n.changeLanguage(language)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Institution} from '../../api/types';
import {AppText} from '../../components/AppText';
import {Divider} from '../../components/Divider';
import {TextLink} from '../../components/TextLink';
import {useOpenLink} from '../../hooks/useOpenLink';
import {formatRand} from '../../i18n/format';
import {layout, spacing} from '../../theme';
import {ValueRow} from './ValueRow';

export function OfficialLinks({
  website,
  applicationUrl,
}: Pick<Institution, 'website' | 'applicationUrl'>): ReactNode {
  const {t} = useTranslation();
  const openLink = useOpenLink();
  if (website === null && applicationUrl === null) {
    return null;
  }
  return (
    <View style={styles.links}>
      <Divider />
      <View style={[layout.spreadRow, styles.row]}>
        {applicationUrl !== null && (
          <TextLink
            icon="open-in-new"
            label={t('courses.application.apply')}
            onPress={() => openLink(applicationUrl)}
          />
        )}
        {website !== null && (
          <TextLink
            icon="open-in-new"
            label={t('courses.application.website')}
            onPress={() => openLink(website)}
          />
        )}
      </View>
    </View>
  );
}

/** The last rows of an `ApplicationWindowCard`: fee, channel and links. */
export function ApplicationDetails({institution}: {institution: Institution}): ReactNode {
  const {t} = useTranslation();
  const {applicationFeeZar, applicationChannel, applicationUrl, website} = institution;
  return (
    <>
      {applicationFeeZar !== null && (
        <ValueRow
          label={t('courses.application.fee')}
          value={
            applicationFeeZar === 0 ? t('courses.application.free') : formatRand(applicationFeeZar)
          }
        />
      )}
      {applicationChannel === 'cao' && <AppText>{t('courses.application.cao')}</AppText>}
      <OfficialLinks website={website} applicationUrl={applicationUrl} />
    </>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already give the card its bottom padding.
  links: {marginBottom: -spacing.md},
  row: {flexWrap: 'wrap', rowGap: 0},
});

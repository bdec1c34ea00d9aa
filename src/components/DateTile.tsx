import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {splitIsoDate, type IsoDate} from '../domain/dates';
import {formatShortMonth} from '../i18n/format';
import type {Tone} from '../theme';
import {AppText} from './AppText';
import {Tile} from './Tile';

export function DateTile({date, tone}: {date: IsoDate; tone: Tone}): ReactNode {
  const {t} = useTranslation();
  return (
    <Tile tone={tone} size={46}>
      <AppText variant="subtitle" tone={tone}>
        {splitIsoDate(date).day}
      </AppText>
      <AppText variant="captionStrong" tone={tone}>
        {formatShortMonth(date, t)}
      </AppText>
    </Tile>
  );
}

import type {ReactNode} from 'react';
import {View} from 'react-native';

import {layout} from '../theme';
import type {Appearance} from '../theme/appearance';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

interface RecordHeadingProps extends Appearance {
  title: string;
  /** Shown under the title. */
  children?: ReactNode;
}

/** The icon and title in a `DetailHeader`. */
export function RecordHeading({title, children, ...appearance}: RecordHeadingProps): ReactNode {
  return (
    <View style={layout.row}>
      <IconTile {...appearance} size={64} />
      <View style={[layout.fill, layout.tightStack]}>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

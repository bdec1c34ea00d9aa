import {Fragment, useEffect, useRef, type ComponentRef, type ReactNode} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';

import type {RecordKind} from '../../../api/types';
import {Card} from '../../../components/Card';
import {ScrollBody} from '../../../components/ScrollBody';
import {SectionHeader} from '../../../components/SectionHeader';
import {layout, spacing} from '../../../theme';
import {FORM_SECTIONS} from '../fields/definitions';
import type {FormValues} from '../fields/types';
import {RecordField} from './RecordField';
import type {ScrollRequest} from './useRecordForm';

type ViewInstance = ComponentRef<typeof View>;

interface FormBodyProps {
  kind: RecordKind;
  form: UseFormReturn<FormValues>;
  scrollRequest: ScrollRequest | null;
  header: ReactNode;
  footer: ReactNode;
}

export function FormBody({kind, form, scrollRequest, header, footer}: FormBodyProps): ReactNode {
  const {t} = useTranslation();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentView = useRef<ViewInstance>(null);
  const fieldViews = useRef<Record<string, ViewInstance | null>>({});

  // An effect measures after the error messages have changed the layout.
  useEffect(() => {
    if (scrollRequest?.target === 'top') {
      scrollView.current?.scrollTo({y: 0});
    } else if (scrollRequest && contentView.current) {
      fieldViews.current[scrollRequest.target]?.measureLayout(contentView.current, (_x, y) =>
        scrollView.current?.scrollTo({y}),
      );
    }
  }, [scrollRequest]);

  return (
    <ScrollBody ref={scrollView}>
      <View ref={contentView} collapsable={false} style={layout.stack}>
        {header}
        {FORM_SECTIONS[kind].map(({titleKey, fields}) => (
          <Fragment key={titleKey}>
            <SectionHeader title={t(titleKey)} />
            <Card style={styles.section}>
              {fields.map((field, index) => (
                <View
                  key={field.name}
                  ref={view => {
                    fieldViews.current[field.name] = view;
                  }}
                  collapsable={false}>
                  <RecordField
                    control={form.control}
                    field={field}
                    nextField={fields[index + 1]}
                    onFocusField={form.setFocus}
                  />
                </View>
              ))}
            </Card>
          </Fragment>
        ))}
        {footer}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.lg},
});

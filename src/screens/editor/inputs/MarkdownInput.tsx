import {useQuery} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fetchMarkdownPreview} from '../../../api/editor';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {HtmlContent} from '../../../containers/HtmlContent';
import {useApiClient} from '../../../context/ApiClientContext';
import {layout} from '../../../theme';
import {QueryFallback} from '../QueryFallback';
import {TextValueInput, type TextValueInputProps} from './TextValueInput';

function MarkdownPreview({markdown}: {markdown: string}): ReactNode {
  const client = useApiClient();
  const query = useQuery({
    queryKey: ['markdownPreview', markdown],
    queryFn: () => fetchMarkdownPreview(client, markdown),
    staleTime: Infinity,
  });
  return query.data ? (
    <Card>
      <HtmlContent html={query.data.html} />
    </Card>
  ) : (
    <QueryFallback query={query} rowCount={1} />
  );
}

export function MarkdownInput(props: Omit<TextValueInputProps, 'type'>): ReactNode {
  const {t} = useTranslation();
  const [mode, setMode] = useState<'edit' | 'preview'>('edit');
  return (
    <View style={layout.stack}>
      <SegmentedControl
        label={t('editor.form.preview')}
        options={[
          {value: 'edit', label: t('common.edit')},
          {value: 'preview', label: t('editor.form.preview')},
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'edit' ? (
        <TextValueInput {...props} type="markdown" />
      ) : (
        <FormField label={props.label} error={props.error}>
          <MarkdownPreview markdown={props.value} />
        </FormField>
      )}
    </View>
  );
}

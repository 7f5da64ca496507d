import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionSelector } from '~/components/ui/option-selector';
import { Section } from '~/components/ui/section';
import { TextField } from '~/components/ui/text-field';
import type { DestinationErrors } from '~/lib/export/upload-destination';
import type { UploadDestination } from '~/types/export';

const SCHEME_OPTIONS = [
  { value: 'bearer', label: 'Bearer' },
  { value: 'basic', label: 'Basic' },
  { value: 'header', label: 'Header' },
] as const;

interface DestinationFieldsProps {
  form: UploadDestination;
  errors: DestinationErrors;
  onChange: (changes: Partial<UploadDestination>) => void;
}

export function DestinationFields({
  form,
  errors,
  onChange,
}: DestinationFieldsProps): ReactElement {
  return (
    <View className="gap-4">
      <TextField
        label="Link"
        inputMode="url"
        value={form.url}
        error={errors.url}
        onChangeText={(url) => onChange({ url })}
      />
      <TextField
        label="Access key (optional)"
        secureTextEntry
        autoComplete="off"
        value={form.accessKey}
        error={errors.accessKey}
        onChangeText={(accessKey) => onChange({ accessKey })}
      />
      <Section title="Send the key as" className="gap-1">
        <OptionSelector
          label="Send the key as"
          options={SCHEME_OPTIONS}
          value={form.authScheme}
          onChange={(authScheme) => onChange({ authScheme })}
        />
      </Section>
      {form.authScheme !== 'bearer' && (
        <TextField
          label={form.authScheme === 'basic' ? 'User name' : 'Header name'}
          value={form.authName}
          error={errors.authName}
          onChangeText={(authName) => onChange({ authName })}
        />
      )}
    </View>
  );
}

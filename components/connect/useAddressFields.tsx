import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { parseAddress, type Address, type AddressResult } from '../../lib/domain/address';
import { FieldError } from '../ui/FieldError';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { TextField } from '../ui/TextField';

/** The Host and Port fields, with their validation. */
export function useAddressFields(initialAddress: Address, onSubmit?: (address: Address) => void) {
  const initialPort = String(initialAddress.port);
  const [host, setHost] = useState(initialAddress.host);
  const [port, setPort] = useState(initialPort);
  const [result, setResult] = useState<AddressResult | null>(null);
  const error = result?.ok === false ? result : null;

  /** Returns the address, or shows the error and returns null. */
  function validateAddress(): Address | null {
    const nextResult = parseAddress(host, port);
    setResult(nextResult);
    return nextResult.ok ? nextResult.address : null;
  }

  function submitAddress() {
    const address = validateAddress();
    if (address) onSubmit?.(address);
  }

  const createChangeHandler = (setText: (text: string) => void) => (text: string) => {
    setText(text);
    setResult(null);
  };

  const fields = (
    <View style={layoutStyles.list}>
      <Row>
        <TextField
          label="Host"
          placeholder="IP address or name"
          value={host}
          onChangeText={createChangeHandler(setHost)}
          onSubmitEditing={submitAddress}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isInvalid={error?.field === 'host'}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.host}
        />
        <TextField
          label="Port"
          value={port}
          onChangeText={createChangeHandler(setPort)}
          onSubmitEditing={submitAddress}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isInvalid={error?.field === 'port'}
          inputMode="numeric"
          style={layoutStyles.fill}
        />
      </Row>
      <FieldError message={error?.message} />
    </View>
  );

  return {
    fields,
    validateAddress,
    submitAddress,
    isEdited: host !== initialAddress.host || port !== initialPort,
  };
}

const styles = StyleSheet.create({ host: { flex: 2.3 } });

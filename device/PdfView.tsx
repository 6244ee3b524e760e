import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/lib/services';

export function PdfView({
  uri,
  password,
  scale,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <Pdf
      // The native view reads the password only when it opens the file.
      key={password}
      source={{ uri }}
      password={password}
      scale={scale}
      trustAllCerts={false}
      maxScale={5}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      // Both platforms report "Password required or incorrect password." and no error code.
      onError={(error) =>
        onError(String(error).includes('Password required') ? 'password_required' : 'unreadable')
      }
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });

import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { FileViewerProps } from '../types';
import { toError } from './toError';
import { ZoomableImage } from './ZoomableImage';

const MAX_PDF_SCALE = 6;

export function NativeFileViewer(props: FileViewerProps) {
  if (props.mimeType === 'image/jpeg') {
    return <ZoomableImage key={props.uri} {...props} />;
  }
  return (
    <View style={styles.fill} accessibilityLabel={props.accessibilityLabel}>
      <Pdf
        source={{ uri: props.uri }}
        maxScale={MAX_PDF_SCALE}
        trustAllCerts={false}
        style={styles.fill}
        onError={error => props.onError(toError(error))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

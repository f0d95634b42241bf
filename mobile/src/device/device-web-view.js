import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { colors } from "@/design/tokens";

export function DeviceWebView({ url, title }) {
  return <WebView source={{ uri: url }} aria-label={title} incognito style={styles.page} />;
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });

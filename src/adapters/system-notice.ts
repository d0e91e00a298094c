import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Alert, Platform, ToastAndroid } from 'react-native';

/** Shows a notice above one of the system's own modals, which cover every view of the app. */
export function showSystemNotice(title: string, message: string): void {
  void notificationAsync(NotificationFeedbackType.Warning);
  // Android holds an alert back until the app's activity resumes. iOS gives an alert its own window.
  if (Platform.OS === 'android') ToastAndroid.show(`${title}. ${message}`, ToastAndroid.LONG);
  else Alert.alert(title, message);
}

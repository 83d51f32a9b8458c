import '@/lib/browser-exits';
import '@/services/background';
import 'expo-router/entry';
import '@/first-screens';

import '@/services/background';
import 'expo-router/entry';

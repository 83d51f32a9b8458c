// What the phone may call with no screen mounted. The entry file loads it first.
import '@/lib/notifications/tray';
import '@/services/duty/background-task';

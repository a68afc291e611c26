// These run at the top level, since the system may start the app with no screen.
import "@/lib/alerts/background-task";
import "@/lib/glance/register-widget";
import "expo-router/entry";

// A browser fetches each layout and screen only when the one above it has been drawn. Importing
// these puts them in the first download, so that sign-in, Home and Need Help Now wait for no other.
import '@/app/_layout';
import '@/app/(app)/_layout';
import '@/app/(app)/(tabs)/_layout';
import '@/app/(app)/(tabs)/index';
import '@/app/(app)/requests/new';
import '@/app/sign-in';

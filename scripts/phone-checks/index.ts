// Checks of the phone build that need neither Xcode nor the Android SDK.
import './native-config';
import './local-modules';
import './release-bundles';

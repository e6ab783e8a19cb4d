import { install } from 'react-native-quick-crypto';

// Hermes has no WebCrypto. This defines the global `crypto` that src/crypto uses.
install();

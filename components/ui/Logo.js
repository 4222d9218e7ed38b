import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import logoImage from '../../assets/images/logo.png';

export function Logo() {
  return <Image source={logoImage} style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72 } });

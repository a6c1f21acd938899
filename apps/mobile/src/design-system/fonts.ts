import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Lexend_300Light } from "@expo-google-fonts/lexend/300Light";
import { Lexend_600SemiBold } from "@expo-google-fonts/lexend/600SemiBold";

export const fontSources = {
  Inter_400Regular,
  Inter_600SemiBold,
  Lexend_300Light,
  Lexend_600SemiBold,
  ...Ionicons.font,
};

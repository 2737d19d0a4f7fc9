import {View} from 'react-native';
import {createThemedStyles} from '@context/ThemeContext';
import {Icon, type IconName} from './Icon';

export function IconTile({icon}: {icon: IconName}) {
  return (
    <View style={useStyles().tile}>
      <Icon name={icon} size={20} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));

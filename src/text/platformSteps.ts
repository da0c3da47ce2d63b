export type StepText = {
  instruction: string;
  /** Shell commands, which are not translated. */
  commands?: string[];
  /** What commonly goes wrong in this step. */
  tips?: string[];
};

export type PlatformSteps = {
  install: StepText;
  import: StepText;
  joinTips: string[];
  activate: StepText;
};

const OFFLINE_TRANSFER_TIP =
  'Computer offline? Save the file, plug in a USB cable and choose File transfer on this phone. Or share it by Bluetooth.';
const DEACTIVATE_TIP =
  'Deactivate it when you finish, or other Wi-Fi networks will seem offline.';
const SINGLE_VPN_TIP = 'Only one VPN runs at a time, so turn off any other.';

/** Each platform's steps for a tunnel whose file is `<tunnelName>.conf`. */
export const platformStepsText = {
  windows: tunnelName => ({
    install: {
      instruction:
        'Get it from wireguard.com/install while the computer still has internet.',
      tips: [
        'Already offline? Download the MSI package on this phone and copy it over. The small installer needs internet.',
      ],
    },
    import: {
      instruction: `Send it the file, choose Import tunnel(s) from file, and pick ${tunnelName}.conf. This needs an administrator account.`,
      tips: [OFFLINE_TRANSFER_TIP],
    },
    joinTips: [
      'If Windows asks for a PIN, choose “Connect using a security key instead”.',
    ],
    activate: {
      instruction: 'Press Activate in WireGuard.',
      tips: [DEACTIVATE_TIP],
    },
  }),
  macos: tunnelName => ({
    install: {
      instruction:
        'Get it from the Mac App Store while the Mac still has internet.',
    },
    import: {
      instruction: `Send it the file, choose Import Tunnel(s) from File, and pick ${tunnelName}.conf. Allow the VPN configuration.`,
      tips: [
        'Mac offline? Turn on Bluetooth Sharing in System Settings › General › Sharing, then share the file by Bluetooth.',
      ],
    },
    joinTips: [],
    activate: {
      instruction: 'Press Activate in WireGuard.',
      tips: [DEACTIVATE_TIP],
    },
  }),
  linux: tunnelName => ({
    install: {
      instruction:
        'Install the wireguard-tools package while the computer still has internet.',
    },
    import: {
      instruction: 'Send it the file, then run this in the file’s folder:',
      commands: [`sudo install -m 600 ${tunnelName}.conf /etc/wireguard/`],
      tips: [OFFLINE_TRANSFER_TIP],
    },
    joinTips: [],
    activate: {
      instruction: 'Bring it up. When you finish, run it again with “down”.',
      commands: [`sudo wg-quick up ${tunnelName}`],
      tips: [
        'If it says “resolvconf: command not found”, follow the Steam Deck steps. They work wherever NetworkManager does.',
      ],
    },
  }),
  steamDeck: tunnelName => ({
    install: {
      instruction:
        'SteamOS already has it. Switch to Desktop Mode and open Konsole.',
    },
    import: {
      instruction: 'Send it the file, then run these in the file’s folder:',
      commands: [
        `nmcli connection import type wireguard file ${tunnelName}.conf`,
        `nmcli connection modify ${tunnelName} connection.autoconnect no`,
      ],
      tips: [
        'Don’t skip the second command. Without it the tunnel also starts at home, and the Deck seems offline.',
        OFFLINE_TRANSFER_TIP,
      ],
    },
    joinTips: [],
    activate: {
      instruction: 'Bring it up. When you finish, run it again with “down”.',
      commands: [`nmcli connection up ${tunnelName}`],
    },
  }),
  ios: () => ({
    install: {
      instruction:
        'Get it from the App Store while the device still has internet.',
    },
    import: {
      instruction:
        'In WireGuard, tap + and choose Create from QR code. Allow the VPN configuration.',
    },
    joinTips: [
      'The Camera app can scan the Wi-Fi code.',
      'If it jumps to another network, turn off Auto-Join for that one.',
    ],
    activate: {
      instruction: 'Turn on the tunnel’s switch in WireGuard.',
      tips: [SINGLE_VPN_TIP, DEACTIVATE_TIP],
    },
  }),
  android: tunnelName => ({
    install: {
      instruction:
        'Get it from Google Play while the device still has internet.',
    },
    import: {
      instruction: `In WireGuard, tap + and choose Scan from QR code. Name it ${tunnelName}.`,
      tips: [
        'No camera? Send it the file and import it from inside WireGuard, which never appears in a share menu.',
      ],
    },
    joinTips: [
      'Turn off its mobile data, or it will ignore this network. If Android asks whether to stay connected, say yes.',
    ],
    activate: {
      instruction: 'Turn on the tunnel’s switch in WireGuard.',
      tips: [SINGLE_VPN_TIP, DEACTIVATE_TIP],
    },
  }),
} satisfies Record<string, (tunnelName: string) => PlatformSteps>;

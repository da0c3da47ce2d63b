export const privacyText = {
  title: 'Privacy and limits',
  privacyTitle: 'Privacy',
  limitsTitle: 'Limits',
  tunnel: {
    title: 'Encrypted as far as this phone',
    caption:
      'WireGuard protects the traffic between each device and this phone. Someone who only knows the Wi-Fi passphrase can’t read it or use your internet.',
  },
  beyondPhone: {
    title: 'Not a VPN service',
    caption:
      'From here, traffic leaves like this phone’s own. Your carrier or Wi-Fi network sees it, and only each app’s own encryption, such as HTTPS, protects it.',
  },
  keys: {
    title: 'Keys stay on this phone',
    caption:
      'Keys and the passphrase are kept in the hardware-backed key store, and left out of backups and device transfer. A file or QR code that you export holds a private key.',
  },
  noCollection: {
    title: 'Nothing is collected',
    caption:
      'There are no accounts, ads, analytics or servers. Tetherline counts bytes, and never stores what your devices send or which sites they visit.',
  },
  protocols: {
    title: 'IPv4 TCP and UDP only',
    caption:
      'That covers browsing, streaming, calls and most games. IPv6 isn’t shared, so apps use IPv4 instead.',
  },
  ping: {
    title: 'Ping doesn’t work',
    caption:
      'Ping and traceroute use ICMP, which Tetherline doesn’t forward. To test the connection, open a website.',
  },
  inbound: {
    title: 'No incoming connections',
    caption:
      'Nothing on the internet can start a connection to your devices, and they can’t reach each other through the tunnel.',
  },
  radio: {
    title: 'A few devices at a time',
    caption:
      'You can register 253 clients, but the phone’s Wi-Fi chip decides how many can join at once, often about eight. 6 GHz isn’t supported.',
  },
  dataPlan: {
    title: 'It uses your data plan',
    caption:
      'Everything your devices transfer counts as this phone’s data. You can give each client a speed limit and a data limit.',
  },
};

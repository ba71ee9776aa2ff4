- id: dji
  name: 大疆
  aliases: [dajiang, 大疆创新]
  en:
    name: DJI

- id: autel
  name: 道通
  aliases: [daotong, 道通智能]
  en:
    name: Autel

- id: xag
  name: 极飞
  aliases: [jifei, 极飞科技]
  en:
    name: XAG

- id: hoverair
  name: 哈浮
  aliases: [hafu, 零零科技]
  en:
    name: HoverAir

- id: antigravity
  name: 影翎
  aliases: [yingling]
  en:
    name: Antigravity

- id: fimi
  name: 飞米
  aliases: [feimi]
  en:
    name: FIMI

- id: hubsan
  name: 哈博森
  aliases: [habosen]
  en:
    name: Hubsan

- id: potensic
  name: 博坦
  aliases: [botan]
  en:
    name: Potensic

- id: iflight
  name: 翼飞
  aliases: [yifei]
  en:
    name: iFlight

- id: geprc
  name: 格普
  aliases: [gepu]
  en:
    name: GEPRC

- id: betafpv
  name: BetaFPV
  en:
    name: BetaFPV

- id: jouav
  name: 纵横
  aliases: [zongheng, 纵横股份]
  en:
    name: JOUAV

- id: yuneec
  name: 昊翔
  aliases: [haoxiang]
  en:
    name: Yuneec

- id: ryze
  name: 睿炽
  aliases: [ruichi]
  en:
    name: Ryze

- id: parrot
  name: 派诺特
  aliases: [painuote]
  en:
    name: Parrot

- id: skydio
  name: Skydio
  en:
    name: Skydio

- id: freefly
  name: Freefly
  en:
    name: Freefly

- id: holybro
  name: Holybro
  en:
    name: Holybro

- id: bitcraze
  name: Bitcraze
  en:
    name: Bitcraze

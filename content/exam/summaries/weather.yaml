id: weather
chapter: weather
body:
  zh: |
    - 大气按气温的垂直分布分层。天气主要在 **对流层**，每升高100米平均降温 **0.65 ℃**；平流层平稳少云。
    - 高温、低压、高湿使空气变稀，性能变差。保持气压高度飞向低压区或冷区，实际高度 **降低**。
    - 露点表示水汽多少；温度露点差越小，越接近饱和。逆温层稳定，多烟雾，层顶可有风切变。
    - 风向是风的 **来向**。白天吹海风、谷风，夜间吹陆风、山风；北半球气流向右偏。
    - 不稳定：积状云、阵雨、颠簸。稳定：层状云、连续性降水、能见度差。
    - 冷锋用三角表示，过后降温升压；暖锋用半圆表示，降水在锋前；准静止锋带来持续阴雨。
    - 雾的能见度 **小于1千米**。辐射雾生于晴朗微风的夜间，平流雾生于暖湿空气流经冷表面时。
    - 逆风突减或顺风突增，空速减小、飞机下沉。山的 **背风坡** 有下沉气流和涡旋。
    - 雷暴需要不稳定、水汽和抬升，成熟阶段最猛烈。穿越下击暴流：先逆风，再下沉，后顺风。
    - 积冰来自过冷水滴，约 **－2～－10 ℃** 最强，明冰危害最大。电流上升、振动加大就降落。
    - 可见光云图越白云越厚，红外云图越白云顶越冷；等压线越密风越大。
  en: |
    - The layers follow the temperature profile. Weather is mostly in the **troposphere**, which cools **0.65 °C** per 100 m on average; the stratosphere is smooth and clear.
    - Heat, low pressure and humidity thin the air and cut performance. At a constant barometric reading, flying towards low pressure or cold air takes you **down**.
    - Dew point shows how much vapour there is, and a small spread means near saturation. Inversions are stable and hazy, and may have shear at the top.
    - Wind is named by where it comes **from**. Sea and valley breezes blow by day, land and mountain breezes by night. Air turns right in the northern hemisphere.
    - Unstable air: heaped cloud, showers and bumps. Stable air: layered cloud, steady rain and poor visibility.
    - A cold front (triangles) leaves colder air and rising pressure. A warm front (semicircles) has rain ahead of it. A stationary front brings days of rain.
    - Fog means visibility **under 1 km**. Radiation fog needs a clear night and light wind; advection fog needs warm, moist air over a cold surface.
    - A sudden loss of headwind or gain of tailwind costs airspeed and height. The **lee** of a hill has sink and eddies.
    - Storms need instability, moisture and lift, and are worst when mature. A downburst gives headwind, then downdraught, then tailwind.
    - Ice comes from supercooled drops and is heaviest at about **−2 to −10 °C**; clear ice is worst. Land if current and vibration rise.
    - Whiter means thicker on a visible image and colder on infrared. Closer isobars mean more wind.

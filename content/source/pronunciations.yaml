# Words that the synthetic voice says wrongly or unclearly. docs/media.md lists the phonemes.
Allied: ae1 l ay1 d
Antietam: ae0 n t iy1 t ax0 m
Appomattox: ae1 p ax0 m ae1 t ax0 k s
Arawak: ae1 r ax0 w aa1 k
Cayuga: k ey0 y uw1 g ax0
Cheyenne: sh ay0 eh1 n
Concord: k aa1 ng k er0 d
eighteen: ey1 t iy0 n
elects: ih1 l eh1 k t s
Huron: hh y uh1 r aa0 n
Inuit: ih1 n uw0 ih0 t
Inupiat: ih0 n uw1 p iy0 aa1 t
issue: ih1 sh uw1
Mohegan: m ow0 hh iy1 g ax0 n
naturalized: n ae1 ch r ax0 l ay1 z d
Pluribus: p l uh1 r ih0 b ax0 s
Publius: p ah1 b l iy0 ax0 s
Shawnee: sh ao0 n iy1
Sojourner: s ow0 jh er1 n er0
Teton: t iy1 t aa1 n
thereof: dh eh0 r ah1 v
Townshend: t aw1 n z ax0 n d
Tuscarora: t ah1 s k ax0 r ao1 r ax0
Union: iy0 uw1 n y ax0 n
Unum: uw1 n ax0 m

# Reads raw 16-bit little-endian mono PCM, and leaves the new Sound selected.
procedure readPcm: .path$, .sampleRate
    .sound = Read Sound from raw 16-bit Little Endian file: .path$
    Override sampling frequency: .sampleRate
endproc

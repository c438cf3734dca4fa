# Prints the frames of the selected Pitch as a JSON array. An unvoiced frame has frequency 0.
procedure printPitchFrames
    .times# = List all frame times
    .frequencies# = List values in all frames: "Hertz"
    .json$ = ""
    for .frame to size (.times#)
        .frequency = if .frequencies# [.frame] = undefined then 0 else .frequencies# [.frame] fi
        .json$ += "{""time"":" + fixed$ (.times# [.frame], 6)
        .json$ += ",""frequency"":" + fixed$ (.frequency, 2) + "},"
    endfor
    appendInfo: "[", .json$ - ",", "]"
endproc

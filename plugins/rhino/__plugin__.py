id = "{f747ca17-d29b-4bd2-88d1-52cb02624edf}"
version = "1.0.0.0"
title = "Basswood"

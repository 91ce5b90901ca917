<!doctype html>
<title>Form page</title>
